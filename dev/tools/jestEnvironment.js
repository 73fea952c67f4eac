const { runInContext } = require('node:vm');
const { TestEnvironment } = require('jest-environment-node');

// Date is left out, because fake timers replace it.
const BUILT_INS = `
  Array, BigInt, Boolean, Error, JSON, Map, Math, Number, Object, Promise, Reflect, RegExp, Set, String, Symbol, WeakMap,
  Float32Array, Float64Array, Int32Array, Uint8Array, Uint8ClampedArray, Uint16Array, Uint32Array, isNaN, parseFloat, parseInt`;

/**
 * Jest's Node environment, with the language's built-ins also declared as constants. In Jest's sandbox each use of a
 * global is a call into Node, which makes geometry take nearly twice as long. A constant is read directly.
 */
module.exports = class extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    runInContext(`const { ${BUILT_INS} } = globalThis;`, this.getVmContext());
  }
};
