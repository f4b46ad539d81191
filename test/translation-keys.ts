import ts from 'typescript';

const PRODUCT_DIRECTORIES = ['app', 'src'];

function createProductProgram(): ts.Program {
  const { config } = ts.readConfigFile('tsconfig.json', ts.sys.readFile);
  const { fileNames, options } = ts.parseJsonConfigFileContent(
    { ...config, include: PRODUCT_DIRECTORIES, exclude: ['**/__tests__'] },
    ts.sys,
    process.cwd(),
  );
  return ts.createProgram(fileNames, options);
}

/** Returns each string that template can produce, given the types of its expressions. */
function expandTemplate(template: ts.TemplateExpression, checker: ts.TypeChecker): string[] {
  let results = [template.head.text];
  for (const { expression, literal } of template.templateSpans) {
    const type = checker.getTypeAtLocation(expression);
    const values = (type.isUnion() ? type.types : [type]).map((member) =>
      member.isStringLiteral() ? member.value : `<${checker.typeToString(member)}>`,
    );
    results = results.flatMap((prefix) => values.map((value) => prefix + value + literal.text));
  }
  return results;
}

/** Returns the strings in the product code that start with one of sectionNames and a period. */
export function findReferencedKeys(sectionNames: string[]): string[] {
  const program = createProductProgram();
  const keys: string[] = [];
  const isKey = (text: string) => sectionNames.some((name) => text.startsWith(`${name}.`));

  function visitNode(node: ts.Node): void {
    if (ts.isStringLiteralLike(node) && isKey(node.text)) keys.push(node.text);
    if (ts.isTemplateExpression(node) && isKey(node.head.text)) {
      keys.push(...expandTemplate(node, program.getTypeChecker()));
    }
    ts.forEachChild(node, visitNode);
  }

  for (const sourceFile of program.getSourceFiles()) {
    if (program.getRootFileNames().includes(sourceFile.fileName)) visitNode(sourceFile);
  }
  return keys;
}
