import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ swift });

function listErrorNodes(node: SgNode): SgNode[] {
  const { start, end } = node.range();
  // The parser inserts a zero-width node for a missing token.
  const isError = node.kind() === 'ERROR' || start.index === end.index;
  return isError ? [node] : node.children().flatMap(listErrorNodes);
}

/**
 * Returns the 1-based line of each syntax error. The parser rejects some valid `#if` blocks, so keep
 * conditional compilation at file level or inside function bodies.
 */
export function findSwiftErrorLines(source: string) {
  return listErrorNodes(parse('swift', source).root()).map((node) => node.range().start.line + 1);
}
