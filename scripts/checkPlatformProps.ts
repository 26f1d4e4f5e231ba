import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';
import { PROJECT_DIRECTORY } from './runTool';

/** A prop or style that only one platform implements, and the one that covers the other platform. */
const COUNTERPARTS = new Map([
  ['accessibilityElementsHidden', 'importantForAccessibility'],
  ['cursorColor', 'selectionColor'],
  ['elevation', 'shadowOpacity'],
  ['importantForAccessibility', 'accessibilityElementsHidden'],
  ['shadowOpacity', 'elevation'],
  ['textContentType', 'autoComplete'],
  ['tintColor', 'colors'],
]);

/** Source text whose counterpart is not another prop, with the remedy. */
const FORBIDDEN_PATTERNS: [RegExp, string][] = [
  [/^boxShadow: .*inset/s, 'needs Android 10; use a border or an outline'],
  [
    /^(aria-live|accessibilityLiveRegion)=/,
    'is silent on iOS; use useAnnouncement',
  ],
];

function listProperties(node: ts.Node): readonly ts.NamedDeclaration[] {
  return ts.isJsxAttributes(node) || ts.isObjectLiteralExpression(node)
    ? node.properties
    : [];
}

function describeProblem(
  property: ts.NamedDeclaration,
  siblings: readonly ts.NamedDeclaration[],
): string | undefined {
  const counterpart = COUNTERPARTS.get(property.name?.getText() ?? '');
  if (
    counterpart &&
    !siblings.some(({ name }) => name?.getText() === counterpart)
  ) {
    return `works on one platform; add ${counterpart}`;
  }
  const text = property.getText();
  return FORBIDDEN_PATTERNS.find(([pattern]) => pattern.test(text))?.[1];
}

function listProblems(filePath: string): string[] {
  const source = ts.createSourceFile(
    filePath,
    readFileSync(path.join(PROJECT_DIRECTORY, filePath), 'utf8'),
    ts.ScriptTarget.Latest,
    /* setParentNodes */ true,
  );
  const problems: string[] = [];

  function visitNode(node: ts.Node): void {
    const properties = listProperties(node);
    for (const property of properties) {
      const problem = describeProblem(property, properties);
      if (!problem) continue;
      const { line } = source.getLineAndCharacterOfPosition(
        property.getStart(),
      );
      problems.push(
        `${filePath}:${line + 1}: ${property.getText()} ${problem}`,
      );
    }
    node.forEachChild(visitNode);
  }

  visitNode(source);
  return problems;
}

export function checkPlatformProps(): void {
  const problems = readdirSync(path.join(PROJECT_DIRECTORY, 'src'), {
    recursive: true,
    encoding: 'utf8',
  })
    .filter((filePath) => filePath.endsWith('.tsx'))
    .flatMap((filePath) => listProblems(path.join('src', filePath)));
  if (problems.length > 0) throw new Error(problems.join('\n'));
  console.log('src: each prop of one platform has its counterpart');
}
