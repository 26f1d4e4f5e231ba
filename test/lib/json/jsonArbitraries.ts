import * as fc from 'fast-check';

export const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 2000 };

const whitespace = fc.constantFrom('', '', ' ', '\n', '\r\n', '\t ');

const stringToken = fc
  .tuple(
    fc.string({ unit: 'binary', maxLength: 6 }),
    fc.constantFrom(1, 1, 1, 120),
  )
  .map(([text, repeatCount]) => JSON.stringify(text.repeat(repeatCount)));

const scalarToken = fc.oneof(
  stringToken,
  fc.constantFrom('true', 'false', 'null', '"\\u00E9\\/"', '" : , "'),
  fc.constantFrom('0', '-0', '1.50', '1E+2', '2e-400', '9007199254740993'),
);

function encloseTokens(opening: string, children: string[][], closing: string) {
  const separated = children.flatMap((child) => [',', ...child]).slice(1);
  return [opening, ...separated, closing];
}

/** The tokens of a valid document. */
const { value: jsonTokens } = fc.letrec<{ value: string[] }>((tie) => ({
  value: fc.oneof(
    { maxDepth: 4 },
    scalarToken.map((token) => [token]),
    fc
      .array(tie('value'), { maxLength: 4 })
      .map((items) => encloseTokens('[', items, ']')),
    fc
      .array(fc.tuple(stringToken, tie('value')), { maxLength: 4 })
      .map((members) =>
        encloseTokens(
          '{',
          members.map(([name, value]) => [name, ':', ...value]),
          '}',
        ),
      ),
  ),
}));

/** A valid document, with random whitespace as `text` and with none as `compactText`. */
export const jsonDocument = fc
  .tuple(jsonTokens, fc.array(whitespace, { minLength: 1 }))
  .map(([tokens, gaps]) => ({
    text: tokens
      .map((token, index) => token + gaps[index % gaps.length])
      .join(''),
    compactText: tokens.join(''),
  }));

const fragment = fc.constantFrom(
  ...'{}[]:,"\\\'-+.eE019 \n\t\0\u00a0\ufeff“”'.split(''),
  ...['', 'true', 'nul', 'null', '"a"', '\\u12', '\\u0041', 'NaN'],
);

/** Text that is valid or nearly so: fragments, or a document with one edit. */
export const nearJsonText = fc.oneof(
  fc.array(fragment, { maxLength: 6 }).map((parts) => parts.join('')),
  fc
    .tuple(jsonDocument, fc.nat(), fc.nat(2), fragment)
    .map(([{ text }, position, deleteCount, insertion]) => {
      const offset = position % (text.length + 1);
      return (
        text.slice(0, offset) + insertion + text.slice(offset + deleteCount)
      );
    }),
);
