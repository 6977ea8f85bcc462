// An expression that starts with "/" is a document path, not a condition.
const EXPRESSION = /(?<=\breturn |: if )(?!\/)[^;]+/g;
const RANGE_CHECK = /(?<=\b(?:isText|isInteger)\([\w.]+, )(\d+), (\d+)(?=\))/g;
const UPPER_BOUND = /(?<=<= )\d+/g;
const ALLOWED_METHODS = /(?<=\ballow )[a-z, ]+(?=: if)/g;
const MATCH_BLOCK = /match \/(\w+)\/\{\w+\} \{[\s\S]*?\n {4}\}/g;

const METHOD_GROUPS = {
  get: 'read',
  list: 'read',
  create: 'write',
  update: 'write',
  delete: 'write',
};

/** Splits `text`, which starts at `offset`, at the `&&` and `||` outside parentheses. */
function splitOperands(text, offset) {
  const operands = [];
  let depth = 0;
  let start = 0;
  for (const { 0: token, index } of text.matchAll(/[()]|\s*(?:&&|\|\|)\s*|$/g)) {
    if (token === '(') depth++;
    else if (token === ')') depth--;
    else if (depth === 0) {
      operands.push({ original: text.slice(start, index), offset: offset + start });
      start = index + token.length;
    }
  }
  return operands;
}

function findConditions(text, offset) {
  return splitOperands(text, offset).flatMap((operand) =>
    operand.original.startsWith('(')
      ? findConditions(operand.original.slice(1, -1), operand.offset + 1)
      : operand,
  );
}

function listConditionEdits(source) {
  return [...source.matchAll(EXPRESSION)]
    .flatMap((match) => findConditions(match[0], match.index))
    .map((condition) => ({ ...condition, replacement: 'true' }));
}

function listBoundEdits(source) {
  const rangeEdits = [...source.matchAll(RANGE_CHECK)].flatMap((match) => {
    const [minimum, maximum] = match.slice(1).map(Number);
    const replacements = [`${minimum}, ${maximum + 1}`];
    if (minimum > 0) replacements.push(`${minimum - 1}, ${maximum}`);
    return replacements.map((replacement) => ({
      original: match[0],
      offset: match.index,
      replacement,
    }));
  });
  const upperBoundEdits = [...source.matchAll(UPPER_BOUND)].map((match) => ({
    original: match[0],
    offset: match.index,
    replacement: String(Number(match[0]) + 1),
  }));
  return [...rangeEdits, ...upperBoundEdits];
}

/** Grants each method that a match block omits to every account holder. */
function listMethodEdits(source) {
  return [...source.matchAll(MATCH_BLOCK)].flatMap(({ 0: block, index }) => {
    const methods = block.match(ALLOWED_METHODS).flatMap((list) => list.split(', '));
    return Object.entries(METHOD_GROUPS)
      .filter(([method, group]) => !methods.includes(method) && !methods.includes(group))
      .map(([method]) => ({
        original: '}',
        offset: index + block.length - 1,
        replacement: `allow ${method}: if hasAccount(); }`,
      }));
  });
}

function findCollectionName(source, offset) {
  return [...source.matchAll(MATCH_BLOCK)].findLast(({ index }) => index <= offset)?.[1];
}

/** Returns copies of the rules `source`, each loosened in one condition, bound or method. */
export function generateMutants(source) {
  const edits = [
    ...listConditionEdits(source),
    ...listBoundEdits(source),
    ...listMethodEdits(source),
  ];
  return edits.map(({ original, offset, replacement }) => ({
    original,
    description: `line ${source.slice(0, offset).split('\n').length}: "${original}" -> "${replacement}"`,
    collectionName: findCollectionName(source, offset),
    source: source.slice(0, offset) + replacement + source.slice(offset + original.length),
  }));
}
