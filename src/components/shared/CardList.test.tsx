import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import '../../i18n';
import { CardList } from './CardList';

function buildList(names) {
  return <CardList items={names} getKey={String} renderItem={(name) => <Text>{name}</Text>} />;
}

function getCellLayoutHandler(name) {
  let element = screen.getByText(name);
  while (!element.props.onLayout) element = element.parent;
  return element.props.onLayout;
}

test('a layout event that arrives after its row was removed is ignored', () => {
  render(buildList(['Skol', 'Tiger']));
  const handleLayout = getCellLayoutHandler('Tiger');

  screen.rerender(buildList(['Skol']));

  expect(() => handleLayout({ nativeEvent: { layout: { width: 390, height: 62 } } })).not.toThrow();
});
