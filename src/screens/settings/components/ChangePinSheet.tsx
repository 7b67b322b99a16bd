import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormErrorBanner } from '../../../components/common/FormErrorBanner';
import { Button, FormTextField, Sheet, showToast } from '../../../components/ui';
import { useOnlineSubmit } from '../../../hooks/useOnlineSubmit';
import { changePin } from '../../../services/api/school';
import { setSchool } from '../../../store/schoolStore';
import { createPasswordSchema, createPinSchema } from '../../../utils/credentialSchemas';

export function ChangePinSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const [isPinForgotten, setIsPinForgotten] = useState(false);
  const form = useForm({
    resolver: zodResolver(
      z.object({
        currentPin: isPinForgotten ? z.string() : createPinSchema(),
        password: isPinForgotten ? createPasswordSchema() : z.string(),
        newPin: createPinSchema(),
      }),
    ),
    defaultValues: { currentPin: '', password: '', newPin: '' },
  });
  const submit = useOnlineSubmit(form, async ({ currentPin, password, newPin }) => {
    await setSchool(await changePin(isPinForgotten ? { password, newPin } : { currentPin, newPin }));
    onClose();
    showToast({ message: t('pin.changed') });
  });
  const credentialName = isPinForgotten ? 'password' : 'currentPin';

  return (
    <Sheet
      title={t('pin.change')}
      onClose={onClose}
      isDirty={form.formState.isDirty}
      footer={<Button label={t('common:save')} loading={form.formState.isSubmitting} onPress={submit} />}
    >
      <FormErrorBanner control={form.control} />
      <FormTextField
        key={credentialName}
        control={form.control}
        name={credentialName}
        kind={isPinForgotten ? 'password' : 'pin'}
        label={t(isPinForgotten ? 'pin.password' : 'pin.current')}
        labelAccessory={
          <Button
            variant="link"
            label={t(isPinForgotten ? 'pin.usePin' : 'pin.usePassword')}
            onPress={() => setIsPinForgotten(!isPinForgotten)}
          />
        }
      />
      <FormTextField
        control={form.control}
        name="newPin"
        kind="pin"
        label={t('pin.new')}
        hint={t('pin.hint')}
      />
    </Sheet>
  );
}
