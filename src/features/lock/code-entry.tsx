import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { CODE_LENGTH } from '../../core/lock/passcode';
import type { IconAction } from '../../ui/controls/icon-button';
import { Column } from '../../ui/layout/layout';
import { Text } from '../../ui/text/text';
import { typeScale } from '../../ui/theme/tokens';
import { CodeDots } from './code-dots';
import { Guard } from './guard';
import { Keypad } from './keypad';
import type { Attempt } from './use-attempt';

export interface CodeEntryProps {
  title: string;
  hint?: string;
  /** Why the keypad is disabled, while it is. */
  block?: string;
  extraKey?: IconAction | null;
  attempt: Attempt;
  onEnter: (code: string) => Promise<void>;
}

/** Takes a code, and hands it over at its last digit. */
export function CodeEntry({ title, hint, block, extraKey, attempt, onEnter }: CodeEntryProps) {
  // A ref, because two thumbs can be quicker than a render.
  const code = useRef('');
  const [count, setCount] = useState(0);
  const trouble = block ?? attempt.problem;
  const usualMood = count > 0 ? 'happy' : 'sleeping';

  function hold(digits: string) {
    code.current = digits;
    setCount(digits.length);
  }

  async function edit(digits: string) {
    if (code.current.length === CODE_LENGTH) return;

    hold(digits);
    attempt.clear();
    if (digits.length < CODE_LENGTH) return;

    await attempt.run(() => onEnter(digits));
    hold('');
  }

  return (
    <Column justify="space-evenly" style={styles.entry}>
      <Column gap="md">
        <Guard mood={trouble ? 'worried' : usualMood} words={title} />
        <CodeDots count={count} />
        <Text
          role={block ? 'timer' : 'status'}
          variant="label"
          bold={Boolean(trouble)}
          centered
          style={styles.message}
        >
          {trouble ?? hint}
        </Text>
      </Column>
      <Keypad
        disabled={block !== undefined}
        extraKey={extraKey}
        onDigit={(digit) => edit(code.current + digit)}
        onDelete={() => void edit(code.current.slice(0, -1))}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  entry: { flexGrow: 1 },
  // Room for two lines, so that no message moves the keys under the thumb.
  message: { minHeight: 2 * typeScale.label.lineHeight },
});
