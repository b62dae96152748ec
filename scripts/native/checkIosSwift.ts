import { readFileSync } from "node:fs";

import { Language, type Node, Parser } from "web-tree-sitter";

const SWIFT_GRAMMAR = "tree-sitter-wasms/out/tree-sitter-swift.wasm";

function findSyntaxErrors(node: Node): Node[] {
  if (node.isError || node.isMissing) {
    return [node];
  }
  return node.children.flatMap((child) =>
    child?.hasError ? findSyntaxErrors(child) : [],
  );
}

/** Returns the syntax errors in `swiftFiles`. Types and names are not checked. */
export async function checkSwiftSyntax(
  swiftFiles: string[],
): Promise<string[]> {
  await Parser.init();
  const parser = new Parser();
  parser.setLanguage(await Language.load(require.resolve(SWIFT_GRAMMAR)));

  return swiftFiles.flatMap((file) => {
    const tree = parser.parse(readFileSync(file, "utf8"));
    if (!tree) {
      return [`${file}: the Swift parser returned no tree.`];
    }
    return findSyntaxErrors(tree.rootNode).map(
      ({ startPosition }) =>
        `${file}:${startPosition.row + 1}:${startPosition.column + 1}: Swift syntax error.`,
    );
  });
}
