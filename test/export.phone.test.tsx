import { screen } from '@testing-library/react-native';
import Share from 'react-native-share';

import { print, system } from './nativeFakes';
import { answer, launch, press } from './phone';

const openPreview = async (sample) => {
  await launch(sample);
  await press('Export PDF');
};

test('acceptance 10: the previewed family day is printed and the share sheet opens', async () => {
  await openPreview({
    children: [
      ['Noor', 1],
      ['Mia', 26],
    ],
    view: 'everyone',
  });
  await press('Export PDF');

  const url = 'file:///cache/Print/Day plan - Everyone - 2027-01-06.pdf';
  expect(Share.open).toHaveBeenCalledWith({ url, type: 'application/pdf', failOnCancel: false });
  const { html, ...options } = system.files.get(url);
  expect(options).toMatchObject({ width: 595, height: 842, textZoom: 100 });
  expect(html).toBe(screen.UNSAFE_getByType('WebView').props.source.html);
  expect(html.match(/<table>.*?<\/table>/gs).map((table) => table.match(/<tr/g).length)).toEqual([
    13, 8,
  ]);
});

test.each([
  ['rejects', () => Promise.reject(new Error('Not rendered'))],
  ['resolves with an error object', async () => ({ code: 'ERR_PDF_SAVING' })],
])('a render that %s shows an error and stays on the preview', async (_, failure) => {
  print.printToFileAsync.mockImplementationOnce(failure);
  await openPreview({ children: [['Mia', 26]] });
  await press('Export PDF');
  expect(screen.getByText(/couldn’t be made/)).toBeOnTheScreen();
  expect(Share.open).not.toHaveBeenCalled();
  await press('Export PDF');
  expect(screen.queryByText(/couldn’t be made/)).toBeNull();
});

test('a cancelled share can be retried, and Delete all data removes the file', async () => {
  Share.open.mockResolvedValueOnce({ success: false, dismissedAction: true });
  await openPreview({ children: [['a/b', 26]] });
  await press('Export PDF');
  expect(screen.queryByText(/couldn’t be made/)).toBeNull();
  await press('Export PDF');
  expect(Share.open).toHaveBeenCalledTimes(2);
  expect([...system.files.keys()]).toEqual(['file:///cache/Print/Day plan - a b - 2027-01-06.pdf']);

  for (const name of ['Back', 'Settings', 'Delete all data']) await press(name);
  await answer('Delete');
  expect(system.files.size).toBe(0);
});
