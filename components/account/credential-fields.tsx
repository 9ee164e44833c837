import { type ReactElement, useEffect, useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/text-field';
import type { Credentials, FieldErrorKey } from '@/lib/account/credentials';
import type { ApiError } from '@/lib/account/request-failure';

import { PasswordToggle } from './password-toggle';

type Props = {
  form: UseFormReturn<Credentials>;
  passwordLabel: string;
  /** Tells password managers to suggest and save a password. */
  isNewPassword: boolean;
  failure: ApiError | null;
  onEdit: () => void;
  onSubmit: () => void;
};

export function CredentialFields({
  form,
  passwordLabel,
  isNewPassword,
  failure,
  onEdit,
  onSubmit,
}: Props): ReactElement {
  const { t } = useTranslation('account');
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const {
    field: { ref: emailRef, ...email },
    fieldState: emailState,
  } = useController({ control: form.control, name: 'email' });
  const {
    field: { ref: passwordRef, ...password },
    fieldState: passwordState,
  } = useController({ control: form.control, name: 'password' });

  const { setFocus } = form;
  // Focus scrolls the field and its error into view.
  useEffect(() => {
    if (failure?.code === 'invalid_email') setFocus('email');
    if (failure?.code === 'invalid_credentials') setFocus('password');
  }, [failure, setFocus]);

  const emailError = failure?.code === 'invalid_email' ? 'emailInvalid' : emailState.error?.message;
  const passwordError =
    failure?.code === 'invalid_credentials' ? 'passwordWrong' : passwordState.error?.message;
  const translateError = (key: string | undefined): string | undefined =>
    key && t(`fieldErrors.${key as FieldErrorKey}`);

  return (
    <>
      <TextField
        ref={emailRef}
        label={t('fields.email')}
        value={email.value}
        error={translateError(emailError)}
        onChangeText={(text) => {
          email.onChange(text);
          onEdit();
        }}
        onSubmitEditing={() => setFocus('password')}
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="next"
        submitBehavior="submit"
      />
      <TextField
        ref={passwordRef}
        label={passwordLabel}
        value={password.value}
        hint={isNewPassword ? t('fields.passwordHint') : undefined}
        error={translateError(passwordError)}
        onChangeText={(text) => {
          password.onChange(text);
          onEdit();
        }}
        onSubmitEditing={onSubmit}
        autoCapitalize="none"
        autoComplete={isNewPassword ? 'new-password' : 'current-password'}
        autoCorrect={false}
        passwordRules="minlength: 8; maxlength: 72;"
        returnKeyType="go"
        secureTextEntry={!isPasswordVisible}
        trailing={
          <PasswordToggle
            isVisible={isPasswordVisible}
            onToggle={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
    </>
  );
}
