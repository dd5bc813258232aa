import { use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { preferencesChanged, selectPreferences } from '../../store/preferences/preferences-slice';
import { Button } from '../../ui/controls/button';
import { FormFields } from '../../ui/forms/form-fields';
import { TextField } from '../../ui/forms/text-field';
import { Sheet, type SheetVisibilityProps } from '../../ui/sheets/sheet';
import {
  formatServerAddress,
  IsHttpAllowedContext,
  parseServerAddress,
  type ServerAddressErrorCode,
} from './server-address';

export function ServerAddressSheet({ isOpen, onClose }: SheetVisibilityProps): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('server.title')}>
      <ServerAddressForm onSaved={onClose} />
    </Sheet>
  );
}

function ServerAddressForm({ onSaved }: { onSaved: () => void }): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const dispatch = useAppDispatch();
  const isHttpAllowed = use(IsHttpAllowedContext);
  const { serverUrl } = useAppSelector(selectPreferences);
  const [address, setAddress] = useState(formatServerAddress(serverUrl));
  const [errorCode, setErrorCode] = useState<ServerAddressErrorCode | null>(null);

  function changeAddress(nextAddress: string): void {
    setAddress(nextAddress);
    setErrorCode(null);
  }

  function saveAddress(): void {
    const result = parseServerAddress(address, isHttpAllowed);
    if ('errorCode' in result) {
      setErrorCode(result.errorCode);
      return;
    }
    dispatch(preferencesChanged(result));
    onSaved();
  }

  return (
    <FormFields>
      <TextField
        label={t('server.label')}
        placeholder="inbox.example.com"
        hint={t('server.hint')}
        error={errorCode && t(`server.${errorCode}`)}
        value={address}
        onChangeText={changeAddress}
        onSubmitEditing={saveAddress}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Button label={t('common:save')} onPress={saveAddress} />
    </FormFields>
  );
}
