import ts from 'typescript';

/** Reads the methods from the `DevicePlatform` type, by names such as `dialer.placeCall`. */
export function readPlatformMethods(): Record<string, { isAsync: boolean }> {
  const filePath = require.resolve('../../../src/platform/DevicePlatform');
  const program = ts.createProgram([filePath], { lib: ['lib.es5.d.ts'], types: [] });
  const checker = program.getTypeChecker();
  const declaration = program.getSourceFile(filePath).statements.find(ts.isInterfaceDeclaration);
  // The capitalized properties are components.
  const capabilities = checker
    .getTypeAtLocation(declaration)
    .getProperties()
    .filter(({ name }) => /^[a-z]/.test(name));

  const methods = {};
  for (const capability of capabilities) {
    for (const method of checker.getTypeOfSymbol(capability).getProperties()) {
      const [signature] = checker.getTypeOfSymbol(method).getCallSignatures();
      methods[`${capability.name}.${method.name}`] = { isAsync: signature.getReturnType().symbol?.name === 'Promise' };
    }
  }
  return methods;
}
