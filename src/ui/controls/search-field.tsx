import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { useMessages } from '../../i18n/language-context';
import { Icon } from '../icons/icon';
import { BAR_TEXT } from '../layout/large-text';
import { Row } from '../layout/layout';
import { makeStyles } from '../theme/theme-context';
import { radius, space } from '../theme/tokens';
import { IconButton } from './icon-button';
import { TextInput, type TextInputHandle } from './text-input';

export interface SearchFieldHandle {
  query: string;
  /** Empties the field and gives it the focus. */
  clear: () => void;
}

interface SearchFieldProps {
  ref?: Ref<SearchFieldHandle>;
  label: string;
  autoFocus?: boolean;
  /** Gets the text without the spaces around it. */
  onChange: (query: string) => void;
}

/** Uncontrolled, because writing text back while it is typed breaks kana composition on iOS. */
export function SearchField({ ref, label, autoFocus, onChange }: SearchFieldProps) {
  const t = useMessages();
  const styles = useStyles();
  const input = useRef<TextInputHandle>(null);
  const [text, setText] = useState('');
  const [isFocused, setIsFocused] = useState(false);

  function change(typed: string) {
    setText(typed);
    onChange(typed.trim());
  }

  function clear() {
    input.current?.clear();
    input.current?.focus();
    change('');
  }

  useImperativeHandle(ref, () => ({ query: text.trim(), clear }));

  return (
    <Row gap="sm" style={[styles.box, isFocused && styles.focused]}>
      <Icon name="search" color="muted" />
      <TextInput
        {...BAR_TEXT}
        ref={input}
        role="searchbox"
        label={label}
        placeholder={label}
        autoFocus={autoFocus}
        autoCapitalize="none"
        enterKeyHint="search"
        onChangeText={change}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {text !== '' && <IconButton icon="close" size={30} label={t.common.clear} onPress={clear} />}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: {
    marginHorizontal: space.md,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderWidth: 2,
    borderColor: colors.line,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
}));
