exports.greedy = () => {
  for (const kept = []; ;) kept.push(Array(1000).fill(kept.length));
};
exports.modest = () => ({ done: true });
