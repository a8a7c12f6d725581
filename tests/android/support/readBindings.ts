import { globSync } from 'node:fs';
import path from 'node:path';

import ts from 'typescript';

import type { ModuleContract } from './ModuleContract';
import { PROJECT_DIRECTORY } from './runExpoCommand';

function listDescendants(node: ts.Node): ts.Node[] {
  return node.getChildren().flatMap((child) => [child, ...listDescendants(child)]);
}

/** Omits what `type` inherits from a package, such as `addListener` and the props of every view. */
function getOwnMembers(type: ts.Type): ts.Symbol[] {
  return type
    .getProperties()
    .filter((member) => !member.declarations[0].getSourceFile().fileName.includes('/node_modules/'));
}

function getSortedNames(members: ts.Symbol[]): string[] {
  return members.map((member) => member.name).sort();
}

function parseModuleType(checker: ts.TypeChecker, type: ts.Type): Partial<ModuleContract> {
  const functions = {};
  const properties = [];
  for (const member of getOwnMembers(type)) {
    const [signature] = checker.getTypeOfSymbol(member).getCallSignatures();
    if (signature) {
      const isAsync = signature.getReturnType().symbol?.name === 'Promise';
      functions[member.name] = { isAsync, parameterCount: signature.parameters.length };
    } else {
      properties.push(member);
    }
  }

  // The type argument of `extends NativeModule<Events>`.
  const eventsNode = type.symbol.declarations[0].heritageClauses?.[0].types[0].typeArguments?.[0];
  const events = eventsNode ? checker.getTypeFromTypeNode(eventsNode).getProperties() : [];
  return { functions, propertyNames: getSortedNames(properties), eventNames: getSortedNames(events) };
}

function parseViewPropsType(_checker: ts.TypeChecker, type: ts.Type): Partial<ModuleContract> {
  return { viewPropNames: getSortedNames(getOwnMembers(type)).filter((name) => name !== 'style') };
}

const TYPE_PARSERS = new Map([
  ['requireNativeModule', parseModuleType],
  ['requireNativeView', parseViewPropsType],
]);

/** Reads every TypeScript file in `modules/`: the contracts by module name, and the union types' values by type name. */
export function readBindings() {
  const filePaths = globSync('modules/*/src/**/*.{ts,tsx}', { cwd: PROJECT_DIRECTORY }).map((filePath) =>
    path.join(PROJECT_DIRECTORY, filePath),
  );
  const program = ts.createProgram(filePaths, { module: ts.ModuleKind.Preserve, types: [] });
  const checker = program.getTypeChecker();
  const nodes = filePaths.flatMap((filePath) => listDescendants(program.getSourceFile(filePath)));

  const contracts: Record<string, ModuleContract> = {};
  for (const call of nodes.filter(ts.isCallExpression)) {
    const parseType = TYPE_PARSERS.get(call.expression.getText());
    if (parseType) {
      const moduleName = checker.getTypeAtLocation(call.arguments[0]).value;
      contracts[moduleName] ??= { functions: {}, propertyNames: [], eventNames: [], viewPropNames: [] };
      Object.assign(contracts[moduleName], parseType(checker, checker.getTypeFromTypeNode(call.typeArguments[0])));
    }
  }

  const unionValues: Record<string, string[]> = {};
  for (const alias of nodes.filter(ts.isTypeAliasDeclaration)) {
    const type = checker.getTypeFromTypeNode(alias.type);
    if (type.isUnion()) {
      unionValues[alias.name.text] = type.types.map((member) => member.value).sort();
    }
  }

  return { contracts, unionValues };
}
