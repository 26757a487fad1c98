import ts from 'typescript';

/** What a module offers, a line for each thing, in words that are the same for all three languages. */
type Surface = Set<string>;

const method = (name: string, isAsync: boolean, arity: number) =>
  `${isAsync ? 'async ' : ''}method ${name} of ${arity} argument(s)`;
const captures = (source: string, pattern: RegExp) =>
  [...source.matchAll(pattern)].map(match => match[1] ?? '');
const errorCodes = (source: string) =>
  captures(source, /["'](ERR_\w+)["']/g).map(code => `error ${code}`);

function declaredSurface(source: string): Surface {
  const file = ts.createSourceFile('index.ts', source, ts.ScriptTarget.Latest, true);
  const records = file.statements.filter(ts.isInterfaceDeclaration);
  const lines = captures(source, /NativeModule<\w+>\('(\w+)'\)/g).map(name => `name ${name}`);
  const visit = (node: ts.Node) => {
    if (ts.isMethodSignature(node)) {
      lines.push(`event ${node.name.getText()}`, `sending of ${node.name.getText()}`);
    } else if (ts.isMethodDeclaration(node)) {
      const isAsync = node.type?.getText().startsWith('Promise<') ?? false;
      lines.push(method(node.name.getText(), isAsync, node.parameters.length));
      const types = node.parameters.map(parameter => parameter.type?.getText());
      const taken = records.filter(record => types.includes(record.name.text));
      lines.push(...taken.flatMap(record => record.members.map(m => `field ${m.name?.getText()}`)));
    }
    node.forEachChild(visit);
  };
  visit(file);
  return new Set([...lines, ...errorCodes(source)]);
}

/** Expo's definitions read alike in Swift, `{ (a: A) -> R in`, and in Kotlin, `{ a: A ->`. */
const DEFINITION =
  /\b(Async)?Function(?:<\w+>)?\("(\w+)"\)(?: Coroutine)? \{(?: \((.*?)\).* in$| (.*) ->$)?/gm;

function nativeSurface(sources: string): Surface {
  const code = sources.replace(/^\s*(\/\/|\/?\*).*$/gm, '');
  const methods = [...code.matchAll(DEFINITION)].map(([, async, name = '', swift, kotlin]) => {
    const parameters = captures(swift ?? kotlin ?? '', /\w+: (\S+)/g);
    return method(name, !!async, parameters.filter(type => type !== 'Promise').length);
  });
  const events = captures(code, /\bEvents\((.*)\)/g).flatMap(list => captures(list, /"(\w+)"/g));
  return new Set([
    ...captures(code, /\bName\("(\w+)"\)/g).map(name => `name ${name}`),
    ...methods,
    ...events.map(name => `event ${name}`),
    ...captures(code, /\bsendEvent\("(\w+)"/g).map(name => `sending of ${name}`),
    ...captures(code, /@Field va[lr] (\w+)/g).map(name => `field ${name}`),
    ...errorCodes(code),
  ]);
}

/** Compares a module's index.ts with all of its Swift, or all of its Kotlin. */
export function contractProblems(typescript: string, native: string): string[] {
  const declared = declaredSurface(typescript);
  const defined = nativeSurface(native);
  return [
    ...[...declared].filter(line => !defined.has(line)).map(line => `lacks the ${line}`),
    ...[...defined].filter(line => !declared.has(line)).map(line => `has an undeclared ${line}`),
  ];
}
