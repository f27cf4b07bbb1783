import { listSourceFiles, readProjectFile } from './native-sources';
import { findSwiftErrorLines } from './swift-syntax';

const swiftPaths = ['modules', 'plugins', 'targets'].flatMap((directory) =>
  listSourceFiles(directory, '.swift'),
);

test.each(['func play() {\n  start(\n}', 'class Player {\n  var = 1\n}', 'struct Item {'])(
  'reports the syntax error in %j',
  (source) => {
    expect(findSwiftErrorLines(source)).not.toEqual([]);
  },
);

test.each(swiftPaths)('%s parses', (swiftPath) => {
  expect(findSwiftErrorLines(readProjectFile(swiftPath))).toEqual([]);
});
