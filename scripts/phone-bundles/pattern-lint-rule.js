const { refusalsOf } = require('./refused-patterns');

const TEXT = ':matches(Literal, TemplateElement)';
const FLAGS = '[callee.name="RegExp"] > .arguments:nth-child(2)';

const textOf = ({ regex, value }) => regex?.pattern ?? value?.raw ?? String(value);

/** The ESLint rule against the regular expressions that Hermes gets wrong. */
module.exports = {
  meta: { type: 'problem', schema: [] },

  create(context) {
    function check(node, text, flags) {
      for (const message of refusalsOf(text, flags)) context.report({ node, message });
    }

    return {
      [TEXT]: (node) => check(node, textOf(node), node.regex?.flags ?? ''),
      [`${FLAGS}${TEXT}, ${FLAGS} ${TEXT}`]: (node) => check(node, '', textOf(node)),
    };
  },
};
