import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import type { ModuleContract } from './ModuleContract';
import { PROJECT_DIRECTORY } from './runExpoCommand';

registerDynamicLanguage({ kotlin });

function findNodes(scope: SgNode, kind: string): SgNode[] {
  return scope.findAll({ rule: { kind } });
}

function findChildren(node: SgNode, kind: string): SgNode[] {
  return node.children().filter((child) => child.kind() === kind);
}

/** Finds calls such as `Function("name")`. A trailing lambda belongs to the parent of the returned node. */
function findCalls(scope: SgNode, calleeNames: string[]): SgNode[] {
  return findNodes(scope, 'call_expression').filter((call) => calleeNames.includes(call.child(0).text()));
}

function getStringArguments(call: SgNode): string[] {
  return findChildren(findNodes(call, 'value_arguments')[0], 'value_argument')
    .flatMap((argument) => findChildren(argument, 'string_literal'))
    .map((literal) => JSON.parse(literal.text()));
}

function isInsideView(call: SgNode): boolean {
  return call
    .ancestors()
    .some((ancestor) => ancestor.kind() === 'call_expression' && ancestor.text().startsWith('View('));
}

function parseFunction(call: SgNode) {
  const [lambda] = findNodes(call.parent(), 'lambda_literal');
  const parameters = findChildren(lambda, 'lambda_parameters')
    .flatMap((parameterList) => findChildren(parameterList, 'variable_declaration'))
    // Expo passes a `Promise` parameter itself.
    .filter((parameter) => !parameter.text().endsWith(': Promise'));
  const [name] = getStringArguments(call);
  return [name, { isAsync: call.child(0).text() === 'AsyncFunction', parameterCount: parameters.length }];
}

function parseContract(moduleClass: SgNode): ModuleContract {
  const moduleEventCalls = findCalls(moduleClass, ['Events']).filter((call) => !isInsideView(call));
  return {
    functions: Object.fromEntries(findCalls(moduleClass, ['Function', 'AsyncFunction']).map(parseFunction)),
    propertyNames: findCalls(moduleClass, ['Constant', 'Property']).flatMap(getStringArguments).sort(),
    eventNames: moduleEventCalls.flatMap(getStringArguments).sort(),
    viewPropNames: findCalls(moduleClass, ['Prop', 'Events']).filter(isInsideView).flatMap(getStringArguments).sort(),
  };
}

/** Finds the functions written as `Coroutine { body }`, with neither parameters nor an arrow. */
function findAmbiguousCoroutineNames(moduleClass: SgNode): string[] {
  return findNodes(moduleClass, 'infix_expression')
    .filter((infix) => infix.child(1).text() === 'Coroutine' && findChildren(infix.child(2), '->').length === 0)
    .flatMap(getStringArguments);
}

function parseClasses(source: string) {
  const root = parse('kotlin', source).root();
  const packageName = findNodes(root, 'package_header')[0].child(1).text();
  return findNodes(root, 'class_declaration').map((node) => {
    const name = findChildren(node, 'type_identifier')[0].text();
    const supertypes = findChildren(node, 'delegation_specifier').map((supertype) => supertype.text());
    return { node, name, qualifiedName: `${packageName}.${name}`, supertypes };
  });
}

/** Parses every Kotlin file in `modules/`. Names in a module definition must be string literals. */
export function readKotlinSources() {
  const filePaths = globSync('modules/*/android/src/**/*.kt', { cwd: PROJECT_DIRECTORY });
  const classes = filePaths.flatMap((filePath) =>
    parseClasses(readFileSync(path.join(PROJECT_DIRECTORY, filePath), 'utf8')),
  );

  return {
    classNames: classes.map(({ qualifiedName }) => qualifiedName),
    modules: classes
      .filter(({ supertypes }) => supertypes.includes('Module()'))
      .map(({ node, qualifiedName }) => ({
        name: findCalls(node, ['Name']).flatMap(getStringArguments)[0],
        className: qualifiedName,
        contract: parseContract(node),
        ambiguousCoroutineNames: findAmbiguousCoroutineNames(node),
        sentEventNames: findCalls(node, ['sendEvent']).flatMap(getStringArguments),
      })),
    enums: classes
      .filter(({ supertypes }) => supertypes.includes('Enumerable'))
      .map(({ node, name }) => ({
        name,
        values: findNodes(node, 'enum_entry')
          .map((entry) => getStringArguments(entry)[0])
          .sort(),
      })),
  };
}
