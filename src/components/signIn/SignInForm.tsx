import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { MAX_TEXT_LENGTH } from '@/shared/model/limits';
import { useIsOnline } from '@/startup/runtimeHooks';
import { spacing } from '@/theme';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Notice } from '../Notice';
import { TextField } from '../TextField';
import { useSignIn } from './useSignIn';

const credentialInputProps = {
  autoCapitalize: 'none',
  autoCorrect: false,
  maxLength: MAX_TEXT_LENGTH,
} as const;

export function SignInForm({ previousEmail }: { previousEmail?: string }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { pendingMethod, failure, signInWithPassword, signInWithSso } = useSignIn();
  const passwordRef = useRef<TextInput>(null);
  const [email, setEmail] = useState(previousEmail ?? '');
  const [password, setPassword] = useState('');
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isEmailMissing = email.trim() === '';
  const isPasswordMissing = password === '';

  async function submitForm(): Promise<void> {
    setIsSubmitted(true);
    if (!isEmailMissing && !isPasswordMissing) await signInWithPassword({ email, password });
  }

  return (
    <>
      {!isOnline && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          title={t(previousEmail ? 'signIn.connectionNeeded' : 'signIn.firstConnectionNeeded')}
        />
      )}
      <TextField
        {...credentialInputProps}
        label={t('signIn.email')}
        message={
          isSubmitted && isEmailMissing ? { tone: 'error', text: t('signIn.emailMissing') } : null
        }
        value={email}
        onChangeText={setEmail}
        autoComplete="username"
        inputMode="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <TextField
        {...credentialInputProps}
        ref={passwordRef}
        label={t('signIn.password')}
        message={
          isSubmitted && isPasswordMissing
            ? { tone: 'error', text: t('signIn.passwordMissing') }
            : null
        }
        value={password}
        onChangeText={setPassword}
        autoComplete="current-password"
        secureTextEntry={!isPasswordVisible}
        returnKeyType="go"
        onSubmitEditing={submitForm}
        trailing={
          <IconButton
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            color="textMuted"
            label={t(isPasswordVisible ? 'signIn.hidePassword' : 'signIn.showPassword')}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      {failure && <Notice tone="danger" message={t(`signIn.failures.${failure}`)} />}
      <Button
        label={t('signIn.submit')}
        loading={pendingMethod === 'password'}
        disabled={pendingMethod === 'sso'}
        onPress={submitForm}
        style={styles.submitButton}
      />
      <Button
        variant="neutral"
        icon="key-outline"
        label={t('signIn.useSso')}
        loading={pendingMethod === 'sso'}
        disabled={pendingMethod === 'password'}
        onPress={signInWithSso}
      />
    </>
  );
}

const styles = StyleSheet.create({ submitButton: { marginTop: spacing.sm } });
