import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ kotlin, swift });

/** The parser marks what it cannot place, and makes up an empty token for what is missing. */
function faults(node: SgNode): SgNode[] {
  if (node.kind() === 'ERROR') {
    return [node];
  }
  const children = node.children();
  return children.length === 0 && node.text() === '' ? [node] : children.flatMap(faults);
}

/** Syntax only: without the platforms' SDKs, no name or type can be checked. */
export function syntaxProblems(path: string, source: string): string[] {
  const root = parse(path.endsWith('.swift') ? 'swift' : 'kotlin', source).root();
  return faults(root).map(node => `${path}:${node.range().start.line + 1} does not parse.`);
}
