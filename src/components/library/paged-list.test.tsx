import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from '@/components/ui';
import { createTestApp } from '../../../test/support/create-test-app';
import { renderWithServices } from '../../../test/support/render-app';
import { runAccessibilityAction } from '../../../test/support/screen-actions';
import { IndexStrip } from './IndexStrip';
import { usePagedList, usePagedRow } from './usePagedList';

describe('a list of 25,000 rows', () => {
  function Row({ list, index }) {
    return <Text>{usePagedRow(list, index)}</Text>;
  }

  function Rows({ loadRows, indices }) {
    const loadSummary = async () => ({ rowCount: 25_000, sections: [] });
    const { data } = usePagedList({ key: ['rows'], topics: [], loadSummary, loadRows });
    return data && indices.map((index) => <Row key={index} list={data} index={index} />);
  }

  test('loads only its first page and the page of the rendered rows', async () => {
    const loadRows = jest.fn(async ({ offset = 0, limit }) =>
      Array.from({ length: limit }, (_, index) => `Row ${offset + index}`),
    );
    renderWithServices(
      await createTestApp(),
      <Rows loadRows={loadRows} indices={[24_950, 24_999]} />,
    );

    expect(await screen.findByText('Row 24999')).toBeOnTheScreen();
    expect(loadRows.mock.calls.map(([{ offset = 0 }]) => offset)).toEqual([0, 24_900]);
  });
});

describe('IndexStrip', () => {
  const sections = [
    { letter: 'A', startIndex: 0 },
    { letter: 'M', startIndex: 40 },
    { letter: 'T', startIndex: 90 },
  ];

  async function renderStrip() {
    const onSelect = jest.fn();
    renderWithServices(
      await createTestApp(),
      <IndexStrip sections={sections} bottomOffset={0} onSelect={onSelect} />,
    );
    return onSelect;
  }

  test('a touch selects the section under it', async () => {
    const onSelect = await renderStrip();
    const strip = screen.getByLabelText('Jump to letter');
    fireEvent(strip, 'layout', { nativeEvent: { layout: { height: 270 } } });
    fireEvent(strip, 'responderGrant', { nativeEvent: { locationY: 125 } });

    expect(onSelect).toHaveBeenCalledWith(40);
  });

  test('screen-reader increments step through the sections', async () => {
    const onSelect = await renderStrip();
    await runAccessibilityAction('Jump to letter', 'increment');
    await runAccessibilityAction('Jump to letter', 'increment');

    expect(onSelect.mock.calls).toEqual([[40], [90]]);
  });
});
