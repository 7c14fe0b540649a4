import { createDraft, setLine } from './draft';
import { getInitialQuantity } from './draftKinds';
import { buildLineWrites } from './draftWrites';

const ENTRY = {
  itemId: 'item-1',
  itemName: 'Tiger Beer 320ml',
  quantity: 9,
  enteredAt: '2027-03-04T06:00:00.000Z',
  stockAtEntry: 10,
};
const SUBMITTED_AT = '2027-03-04T07:00:00.000Z';

function buildWrites(kind, entry = ENTRY) {
  const draft = { ...setLine(createDraft(kind), entry), submittedAt: SUBMITTED_AT };
  return buildLineWrites({ kind, outletId: 'outlet-1' }, draft);
}

test('an edited line keeps its id', () => {
  const draft = setLine(createDraft('stockIn'), ENTRY);

  const edited = setLine(draft, { ...ENTRY, quantity: 12 });

  expect(edited.lines).toEqual([{ ...ENTRY, quantity: 12, id: draft.lines[0].id }]);
});

test('a delivery line is dated when the draft was submitted', () => {
  expect(buildWrites('stockIn')).toMatchObject([
    {
      occurredAt: '2027-03-04T07:00:00.000Z',
      request: { body: { type: 'in', reason: 'delivery', quantity: 9, note: null } },
    },
  ]);
});

test('a count is dated when its line was entered', () => {
  expect(buildWrites('stockTake')).toMatchObject([{ occurredAt: '2027-03-04T06:00:00.000Z' }]);
});

test('a count of zero is written', () => {
  const [write] = buildWrites('stockTake', { ...ENTRY, quantity: 0 });

  expect(write.request.body).toMatchObject({ type: 'correction', countedQuantity: 0 });
});

test('a count opens with its value while the stock is unchanged', () => {
  expect(getInitialQuantity('stockTake', { ...ENTRY, id: 'line-1' }, 10)).toBe('9');
});

test('a count opens blank after a sale', () => {
  expect(getInitialQuantity('stockTake', { ...ENTRY, id: 'line-1' }, 8)).toBe('');
});
