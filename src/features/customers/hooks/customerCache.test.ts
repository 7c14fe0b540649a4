import { queryClient } from '../../../services/offline';
import { customerResponseHandlers } from './customerCache';
import { getCustomerKey } from './customerQueries';

afterEach(() => queryClient.clear());

test('replaying the responses of two visits counts each once', () => {
  const detailKey = getCustomerKey('aisyah', 'detail');
  queryClient.setQueryData(detailKey, { visitCount: 0, totalSpendSen: 0, lastVisitAt: null });
  const responses = ['2027-03-04T06:00:00Z', '2027-03-04T06:01:00Z'].map((visitedAt) => ({
    visit: { id: visitedAt, customerId: 'aisyah', visitedAt, spendSen: 50, pointsEarned: 0 },
    pointsBalance: 0,
  }));

  for (const response of [...responses, ...responses]) customerResponseHandlers.logVisit(response);

  expect(queryClient.getQueryData(detailKey)).toMatchObject({ visitCount: 2, totalSpendSen: 100 });
});
