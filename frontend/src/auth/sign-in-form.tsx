import { zodResolver } from '@hookform/resolvers/zod';
import { credentialsSchema } from '@waybills/domain';
import { useState, type ReactElement } from 'react';
import { useController, useForm, useFormState, type Control } from 'react-hook-form';
import { Platform, StyleSheet } from 'react-native';
import * as z from 'zod';

import { authIds } from '@/constants/test-ids/auth';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { IconButton } from '@/src/components/icon-button';
import { Notice } from '@/src/components/notice';
import { nextKey, TextField, type TextFieldProps } from '@/src/components/text-field';
import { useSession } from '@/src/hooks/session';
import { space } from '@/src/theme';

const formSchema = credentialsSchema.extend({ serverUrl: z.string() });
type Values = z.output<typeof formSchema>;

export function SignInForm({ serverUrl, email }: Omit<Values, 'password'>): ReactElement {
  const session = useSession();
  const [revealed, setRevealed] = useState(false);
  const { control, handleSubmit, setError, setFocus } = useForm<Values>({
    resolver: zodResolver(formSchema as z.ZodType<Values, Values>),
    defaultValues: { serverUrl, email, password: '' },
  });
  const { errors, isSubmitting } = useFormState({ control });

  const submit = handleSubmit(async ({ serverUrl: address, ...credentials }) => {
    const outcome = await session.signIn(address, credentials);
    if (outcome.kind === 'signedIn') return;
    const advice = outcome.kind === 'unreachable' ? ' Check the connection and try again.' : '';
    setError(outcome.kind === 'badAddress' ? 'serverUrl' : 'root', { message: outcome.message + advice });
  });

  return (
    <Card style={styles.card}>
      {/* A web page is served by its own server. */}
      {Platform.OS !== 'web' && (
        <SignInField
          control={control}
          name="serverUrl"
          label="Server address"
          placeholder="https://waybills.example.com"
          inputMode="url"
          {...nextKey(() => setFocus('email'))}
          testID={authIds.server}
        />
      )}
      <SignInField
        control={control}
        name="email"
        label="E-mail"
        inputMode="email"
        autoComplete="username"
        {...nextKey(() => setFocus('password'))}
        testID={authIds.email}
      />
      <SignInField
        control={control}
        name="password"
        label="Password"
        autoComplete="current-password"
        secureTextEntry={!revealed}
        {...nextKey(() => isSubmitting || submit())}
        enterKeyHint="go"
        accessory={
          <IconButton
            bare
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? 'Hide password' : 'Show password'}
            onPress={() => setRevealed(!revealed)}
          />
        }
        testID={authIds.password}
      />
      {errors.root?.message && <Notice tone="red" message={errors.root.message} testID={authIds.error} />}
      <Button label="Sign in" busy={isSubmitting} onPress={submit} testID={authIds.submit} />
    </Card>
  );
}

function SignInField({
  control,
  name,
  ...rest
}: TextFieldProps & { control: Control<Values>; name: keyof Values }): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
      autoCapitalize="none"
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ card: { gap: space.lg, padding: space.lg } });
