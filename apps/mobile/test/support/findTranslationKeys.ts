import path from 'node:path';
import ts from 'typescript';

/** Returns every key passed to `t`. A key with a union type counts as each of its members. */
export function findTranslationKeys() {
  const root = path.resolve(__dirname, '../../../..');
  const { config } = ts.readConfigFile(`${root}/tsconfig.json`, ts.sys.readFile);
  const { fileNames, options } = ts.parseJsonConfigFileContent(config, ts.sys, root);
  const program = ts.createProgram(fileNames, options);
  const checker = program.getTypeChecker();
  const keys = new Set();

  function visitNode(node) {
    if (ts.isCallExpression(node) && node.expression.getText() === 't') {
      const type = checker.getTypeAtLocation(node.arguments[0]);
      for (const member of type.isUnion() ? type.types : [type]) keys.add(member.value);
    }
    ts.forEachChild(node, visitNode);
  }

  for (const file of fileNames) visitNode(program.getSourceFile(file));
  return keys;
}
