// Reads the interface of every local Expo module from its TypeScript, Swift and Kotlin source.
// TypeScript obtains a module with `requireNativeModule<X>('Name')`, where X is an interface or
// `declare class X extends NativeModule<{ events }>`. A `@platform ios` or `@platform android` tag
// limits X, a function or an event to one of the platforms in expo-module.config.json.

import path from 'node:path';
import ts from 'typescript';
import { findNames, listSourceFiles, readProjectFile, readSources } from './native-sources';

export type Platform = 'ios' | 'android';

export interface ModuleInterface {
  name: string;
  /** `name/parameterCount`, prefixed with `async` where the function returns a promise. */
  functions: string[];
  events: string[];
}

export const PLATFORMS: Platform[] = ['ios', 'android'];
export const SOURCE_EXTENSIONS = { ios: '.swift', android: '.kt' };

export function listModuleDirectories() {
  return listSourceFiles('modules', 'expo-module.config.json').map(path.dirname);
}

export function listRegisteredClassNames(directory: string, platform: Platform): string[] {
  const config = JSON.parse(readProjectFile(`${directory}/expo-module.config.json`));
  return config[platform === 'ios' ? 'apple' : 'android']?.modules ?? [];
}

function describeFunction(name: string, parameterCount: number, isAsync: boolean) {
  return `${isAsync ? 'async ' : ''}${name}/${parameterCount}`;
}

function compareByName(first: ModuleInterface, second: ModuleInterface) {
  return first.name.localeCompare(second.name);
}

function isOnPlatform(node: ts.Node, platform: Platform) {
  const tag = ts.getJSDocTags(node).find(({ tagName }) => tagName.text === 'platform');
  return tag === undefined || tag.comment === platform;
}

type ModuleDeclaration = ts.ClassDeclaration | ts.InterfaceDeclaration;

function listDeclaredEvents(declaration: ModuleDeclaration, platform: Platform) {
  const events = declaration.heritageClauses?.[0].types[0].typeArguments?.[0];
  if (events === undefined) return [];
  if (!ts.isTypeLiteralNode(events)) {
    throw new Error(`Declare the events inline: typeName=${declaration.name?.text}`);
  }
  return events.members
    .filter((member) => isOnPlatform(member, platform))
    .map((member) => member.name!.getText());
}

function listDeclaredFunctions(declaration: ModuleDeclaration, platform: Platform) {
  return [...declaration.members]
    .filter((member) => ts.isMethodDeclaration(member) || ts.isMethodSignature(member))
    .filter((method) => isOnPlatform(method, platform))
    .map(({ name, parameters, type }) =>
      describeFunction(name.getText(), parameters.length, type!.getText().startsWith('Promise<')),
    );
}

export function readTypeScriptInterfaces(directory: string, platform: Platform) {
  if (listRegisteredClassNames(directory, platform).length === 0) return [];
  const source = readSources(directory, '.ts').join('\n');
  const { statements } = ts.createSourceFile('module.ts', source, ts.ScriptTarget.Latest, true);
  const declarations = statements.filter(
    (statement) => ts.isClassDeclaration(statement) || ts.isInterfaceDeclaration(statement),
  );

  return [...source.matchAll(/require\w*NativeModule<(\w+)>\(\s*'(\w+)'/g)]
    .flatMap(([, typeName, name]): ModuleInterface[] => {
      const declaration = declarations.find((candidate) => candidate.name?.text === typeName);
      if (declaration === undefined) throw new Error(`No source declares typeName=${typeName}`);
      if (!isOnPlatform(declaration, platform)) return [];
      const functions = listDeclaredFunctions(declaration, platform).sort();
      return [{ name, functions, events: listDeclaredEvents(declaration, platform).sort() }];
    })
    .sort(compareByName);
}

/** Captures the kind, the name, and the closure's parameter list if it has one. */
const FUNCTION_PATTERNS = {
  ios: /\b(Async)?Function\("(\w+)"\)\s*\{\s*(?:\(([^)]*)\)[^{}\n]*\bin\b)?/g,
  android: /\b(Async)?Function(?:<.*>)?\("(\w+)"\)[^{]*\{(?:([\w\s:,<>?.]*)->)?/g,
};

function countParameters(parameterList = '') {
  // Dictionary types contain colons too. A `Promise` parameter is not passed by JavaScript.
  const declarations = parameterList.replaceAll(/\[.*?\]/g, 'Collection').match(/:\s*\w+/g) ?? [];
  return declarations.filter((declaration) => !declaration.endsWith('Promise')).length;
}

export function parseNativeInterface(source: string, platform: Platform): ModuleInterface {
  const functions = [...source.matchAll(FUNCTION_PATTERNS[platform])].map(
    ([, asyncPrefix, name, parameterList]) =>
      describeFunction(name, countParameters(parameterList), asyncPrefix !== undefined),
  );
  return {
    name: findNames(source, /\bName\("(\w+)"\)/g).join(),
    functions: functions.sort(),
    events: findNames(findNames(source, /\bEvents\(([^)]*)\)/g).join(), /"(\w+)"/g),
  };
}

/** Reads the classes that expo-module.config.json registers, so an unregistered one is missing. */
export function readNativeInterfaces(directory: string, platform: Platform) {
  const sources = readSources(directory, SOURCE_EXTENSIONS[platform]);
  return listRegisteredClassNames(directory, platform)
    .map((qualifiedName) => {
      const packageName = qualifiedName.split('.').slice(0, -1).join('.');
      const classPattern = new RegExp(`\\bclass ${qualifiedName.split('.').at(-1)}\\b`);
      const source = sources.find(
        (text) =>
          classPattern.test(text) &&
          (platform === 'ios' || text.includes(`package ${packageName}\n`)),
      );
      if (source === undefined) throw new Error(`No source declares className=${qualifiedName}`);
      return parseNativeInterface(source, platform);
    })
    .sort(compareByName);
}
