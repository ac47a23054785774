/** sqlite-wasm names its own worker file without "./", which Metro takes for the name of a package. */
const relativeWorkerUrl = () => ({
  visitor: {
    StringLiteral({ node }) {
      if (node.value === 'sqlite3-worker1.mjs') node.value = `./${node.value}`;
    },
  },
});

module.exports = { extends: '../babel.config.js', plugins: [relativeWorkerUrl] };
