import { CHARACTER_NAMES, type CharacterName } from '../../core/appearance/appearance';
import { useMessages } from '../../i18n/language-context';
import { Touchable } from '../controls/touchable';
import { Row } from '../layout/layout';
import { Text } from '../text/text';
import { makeStyles } from '../theme/theme-context';
import { radius, space } from '../theme/tokens';
import { Character } from './character';

interface CharacterPickerProps {
  value: CharacterName;
  onChange: (name: CharacterName) => unknown;
}

export function CharacterPicker({ value, onChange }: CharacterPickerProps) {
  const t = useMessages().appearance;
  const styles = useStyles();

  return (
    <Row wrap align="stretch" role="radiogroup" aria-label={t.character}>
      {CHARACTER_NAMES.map((name) => {
        const isChosen = name === value;

        return (
          <Touchable
            key={name}
            role="radio"
            label={t.characters[name].name}
            checked={isChosen}
            onPress={() => onChange(name)}
            style={[styles.option, isChosen && styles.chosen]}
          >
            <Character name={name} mood={isChosen ? 'greeting' : 'happy'} size={72} />
            <Text
              variant="label"
              color={isChosen ? 'accentText' : 'text'}
              bold={isChosen}
              centered
              maxFontSizeMultiplier={1.5}
            >
              {t.characters[name].name}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  option: {
    width: '33.33%',
    alignItems: 'center',
    paddingVertical: space.sm,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.field,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
}));
