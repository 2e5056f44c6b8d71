// Follows what the app's worklets call through an unminified Metro bundle.
import { parseSync, traverse } from '@babel/core';

const FACTORY = /Tsx?\d+Factory$/;

/** Parses a module when it is first asked for. */
function modulesOf(bundle) {
  const texts = new Map();
  for (const text of bundle.split(/^(?=__d\()/m)) {
    const [trailer, id, dependencies] = /^\},(\d+),(\[.*\]|\{.*\})\);$/m.exec(text) ?? [];
    if (trailer) texts.set(Number(id), { text, dependencies: JSON.parse(dependencies) });
  }
  function programOf(id) {
    const module = texts.get(id);
    if (!module.program) {
      const ast = parseSync(module.text, { configFile: false, babelrc: false });
      traverse(ast, { Program: (path) => void (module.program = path) });
    }
    return module.program;
  }
  return { texts, programOf };
}

/** The expressions that a module exports under a name. */
function exported(program, name) {
  const found = [];
  program.traverse({
    AssignmentExpression(path) {
      if (path.get('left').matchesPattern(`exports.${name}`)) found.push(path.get('right'));
    },
    StringLiteral(path) {
      if (path.node.value !== name || path.container[0]?.name !== 'exports') return;
      path.parentPath.traverse({
        ReturnStatement: (getter) => void found.push(getter.get('argument')),
      });
    },
  });
  return found;
}

/** What an expression can be: 'worklet', 'function' or 'unknown', once for each way to get it. */
function kindsOf(path, id, modules) {
  const each = (paths, within = id) => paths.flatMap((next) => kindsOf(next, within, modules));
  if (path.isFunction()) return ['function'];
  if (path.isCallExpression())
    return [FACTORY.test(path.node.callee.id?.name) ? 'worklet' : 'unknown'];
  if (path.isIdentifier()) {
    const binding = path.scope.getBinding(path.node.name);
    if (!binding || binding.kind === 'param') return ['unknown'];
    if (!binding.path.isVariableDeclarator()) return each([binding.path]);
    const writes = binding.constantViolations.filter((write) => write.isAssignmentExpression());
    const values = [binding.path.get('init'), ...writes.map((write) => write.get('right'))];
    // `$[n]` is the React Compiler's cache of one of the others.
    return each(values.filter(({ node }) => node && node.object?.name !== '$'));
  }
  if (!path.isMemberExpression()) return ['unknown'];
  const object = path.get('object');
  const required = object.isIdentifier()
    ? object.scope.getBinding(object.node.name)?.path.node.init
    : object.node;
  if (required?.callee?.name !== 'require') return ['unknown'];
  const source = modules.texts.get(id).dependencies[required.arguments[0].property.value];
  return each(exported(modules.programOf(source), path.node.property.name), source);
}

/**
 * Each use, in a worklet of the app, of something from outside it that is called or
 * is an ordinary function. Handing a function to `scheduleOnRN` is the one right way to use one.
 */
export function workletCalls(bundle) {
  const modules = modulesOf(bundle);
  // A library's worklets have its name in theirs.
  const ours = /function (?!\w*reactNative)\w+Tsx?\d+Factory\(/;
  const calls = [];
  function inspect(factory, id) {
    for (const captured of factory.parentPath.get('arguments.0.properties')) {
      const { name } = captured.node.key;
      const kinds = kindsOf(captured.get('value'), id, modules);
      for (const use of factory.scope.getBinding(name).referencePaths) {
        const handedBack = use.key === 0 && use.parent.callee?.name === 'scheduleOnRN';
        if (use.getFunctionParent() === factory || handedBack) continue;
        const safe = kinds.length > 0 && kinds.every((kind) => kind === 'worklet');
        if (use.key === 'callee' || kinds.includes('function'))
          calls.push({ worklet: factory.node.id.name, name, safe });
      }
    }
  }
  for (const [id, { text }] of modules.texts) {
    if (!ours.test(text)) continue;
    modules.programOf(id).traverse({
      FunctionExpression: (path) => void (FACTORY.test(path.node.id?.name) && inspect(path, id)),
    });
  }
  return calls;
}
