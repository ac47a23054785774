import { StyleSheet, View } from 'react-native';
import { GREETING_MAX_LENGTH, LOCK_COLORS, lockDesignSchema } from '../../core/lock/design';
import { joinSpoken } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { useSaveSettings, useSetup } from '../../queries/setup';
import { CharacterPicker } from '../../ui/characters/character-picker';
import { ColorField } from '../../ui/forms/color-field';
import { Field } from '../../ui/forms/field';
import { FormScreen } from '../../ui/forms/form-screen';
import { optionalText } from '../../ui/forms/schemas';
import { TextField } from '../../ui/forms/text-field';
import { useForm } from '../../ui/forms/use-form';
import { useLeave } from '../../ui/forms/use-leave';
import { Card } from '../../ui/layout/card';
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
