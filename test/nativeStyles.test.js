import fs from 'node:fs';
import ts from 'typescript';

/** `className`, `contentContainerClassName`, `classes`, `TONE_CLASSES` and the like. */
const CLASS_HOLDER_NAME = /class(es|_?names?)?$/i;

/** These compile without a warning, to a style that React Native cannot use. */
const MALFORMED_CLASS = /(^|:)(ring(-|$)|-?translate-[xy]-(\d+\/\d+|full|\[.+%\]))/;

const { rules } = JSON.parse(fs.readFileSync('build/nativeStyles.json', 'utf8'));

/** Whether `node` chooses between class lists, as `tone === 'danger'` and `CLASSES['large']` do. */
function isSelector(node) {
  return (
    node === node.parent.condition ||
    node === node.parent.argumentExpression ||
    node === node.parent.name ||
    ts.isTypeNode(node)
  );
}

function listClasses(node, isInClassHolder = false) {
  if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node)) {
    return isInClassHolder ? node.text.split(/\s+/).filter(Boolean) : [];
  }
  const holdsClasses = isInClassHolder || CLASS_HOLDER_NAME.test(node.name?.text ?? '');
  return node
    .getChildren()
    .filter(child => !isSelector(child))
    .flatMap(child => listClasses(child, holdsClasses));
}

function listUnsupportedClasses(fileName, sourceText) {
  const sourceFile = ts.createSourceFile(fileName, sourceText, ts.ScriptTarget.Latest, true);
  return listClasses(sourceFile).filter(
    className =>
      !(className in rules) || rules[className].warnings || MALFORMED_CLASS.test(className),
  );
}

test('every class in src/ compiles to a native style', () => {
  const failures = fs
    .readdirSync('src', { recursive: true })
    .filter(path => /(?<!\.test)\.tsx?$/.test(path))
    .flatMap(path =>
      listUnsupportedClasses(path, fs.readFileSync(`src/${path}`, 'utf8')).map(
        className => `${className} in src/${path}`,
      ),
    );

  expect(failures).toEqual([]);
});

test.each([
  '<View className="flex-1 w-fit" />',
  '<List contentContainerClassName="w-fit" />',
  "<View className={`flex-1 ${size === 'small' ? 'w-fit' : 'grow'}`} />",
  "const SIZE_CLASSES: Record<'small', string> = { small: 'w-fit' };",
  "const APPEARANCE = { className: 'w-fit', textColor: 'content' };",
])('the check finds the unsupported class in %s', sourceText => {
  expect(listUnsupportedClasses('Sample.tsx', sourceText)).toEqual(['w-fit']);
});
