import { StyleSheet, View } from 'react-native';
import { GREETING_MAX_LENGTH, LOCK_COLORS, lockDesignSchema } from '../../domain/lock/design';
import { joinSpoken } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { useSaveSettings, useSetup } from '../../state/setup';
import { Card } from '../../ui/card';
import { CharacterPicker } from '../../ui/character/character-picker';
import { ColorField } from '../../ui/form/color-field';
import { Field } from '../../ui/form/field';
import { FormScreen } from '../../ui/form/form-screen';
import { optionalText } from '../../ui/form/schemas';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { useLeave } from '../../ui/form/use-leave';
import { radius, space } from '../../ui/theme/tokens';
import { CodeDots } from './code-dots';
import { Guard } from './guard';
import { LockGround } from './lock-ground';
import { LOCK_THEMES } from './lock-themes';

export function LockDesignScreen() {
  const t = useMessages();
  const leave = useLeave();
  const { settings } = useSetup();
  const saveSettings = useSaveSettings();

  const form = useForm({
    initialValues: settings.lockDesign,
    schema: lockDesignSchema.unwrap().extend({ greeting: optionalText(GREETING_MAX_LENGTH, t) }),
    onSave: (lockDesign) => saveSettings({ lockDesign }).then(() => leave.saved()),
  });

  const greeting = form.values.greeting.trim() || t.lock.welcome;
  const colors = LOCK_COLORS.map((value) => ({
    value,
    label: t.lock.colors[value],
    fill: LOCK_THEMES[value].colors.page,
  }));

  return (
    <FormScreen title={t.lock.design} form={form}>
      <View accessible role="img" aria-label={joinSpoken(t.lock.preview, greeting)}>
        <LockGround design={form.values} style={styles.preview}>
          <Guard mood="sleeping" words={greeting} share={0.13} />
          <CodeDots count={2} />
        </LockGround>
      </View>

      <Card>
        <TextField
          label={t.lock.greeting}
          placeholder={t.lock.welcome}
          hint={t.lock.greetingHint(GREETING_MAX_LENGTH)}
          {...form.field('greeting')}
        />
        <ColorField label={t.lock.background} options={colors} {...form.field('color')} />
        <Field label={t.appearance.character}>
          <CharacterPicker
            value={form.values.character ?? settings.character}
            onChange={form.field('character').onChange}
          />
        </Field>
      </Card>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  preview: { gap: space.sm, padding: space.lg, borderRadius: radius.card },
});
