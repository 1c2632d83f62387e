import { zodResolver } from '@hookform/resolvers/zod';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { FormLargeNumberField } from '../../../components/forms/FormLargeNumberField';
import { FormTextField } from '../../../components/forms/FormTextField';
import { SegmentedControl } from '../../../components/forms/SegmentedControl';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/overlays/Sheet';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useOpenSettingsAction } from '../../../hooks/useOpenSettingsAction';
import { usePermission } from '../../../hooks/usePermission';
import { useServices } from '../../../hooks/useServices';
import { toLocalMonth } from '../../../utils/dates';
import { useSettings } from '../../preferences/hooks/useSettings';
import { useRemoveBudget } from '../hooks/useRemoveBudget';
import { saveBudget } from '../service/budgetOperations';
import type { LedgerOverview } from '../service/readLedgerOverview';
import { createBudgetSchema, formatAmountInput } from '../utils/formSchemas';
import { formatBudgetPeriod } from '../utils/spendingFormats';
import { FormHint } from './FormHint';

const SCOPE_OPTIONS = [
  { value: 'default', label: 'Every month' },
  { value: 'month', label: 'This month only' },
] as const;

interface BudgetSheetProps {
  overview: LedgerOverview;
  onClose: () => void;
}

export function BudgetSheet({ overview, onClose }: BudgetSheetProps) {
  const { region } = useServices();
  const { currency } = useSettings();
  const notificationPermission = usePermission('notifications');
  const openSettingsAction = useOpenSettingsAction();
  const today = useCurrentDate();
  // The form keeps the month that it was opened for, even if that month ends meanwhile.
  const [{ month, budget }] = useState(overview);
  const [isFinishedMonth] = useState(month < toLocalMonth(today));
  const hasLimit = budget.limitCents > 0;

  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createBudgetSchema(region)),
    defaultValues: {
      limit: hasLimit ? formatAmountInput(budget.limitCents, region) : '',
      alertPercent: String(budget.alertPercent),
      scope: isFinishedMonth ? 'month' : budget.scope,
    },
  });
  const { value: scope, onChange: setScope } = useController({ control, name: 'scope' }).field;

  const saveMutation = useDatabaseMutation(saveBudget, {
    successMessage: 'Budget saved',
    onSuccess: onClose,
  });
  const confirmRemoval = useRemoveBudget(month, budget, onClose);

  return (
    <Sheet
      title="Monthly budget"
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <ButtonRow>
          {hasLimit && (
            <Button label="Remove" variant="dangerText" onPress={() => confirmRemoval(scope)} />
          )}
          <Button
            label="Save"
            onPress={handleSubmit(input => saveMutation.runMutation({ ...input, month }))}
          />
        </ButtonRow>
      }
    >
      <FormLargeNumberField
        control={control}
        name="limit"
        label="Monthly limit"
        placeholder="0"
        prefix={currency}
      />
      <FormHint text={`Your limit ${formatBudgetPeriod(month, scope)}`} />
      {!isFinishedMonth && (
        <SegmentedControl
          label="Applies to"
          options={SCOPE_OPTIONS}
          value={scope}
          onChange={setScope}
        />
      )}
      <FormTextField
        control={control}
        name="alertPercent"
        label="Alert threshold"
        unit="% of the limit"
        keyboardType="number-pad"
        selectTextOnFocus
      />
      {notificationPermission.status === 'denied' && (
        <Notice
          tone="neutral"
          icon={BellOff}
          message="Notifications are off, so alerts show only in the Ledger."
          action={openSettingsAction}
        />
      )}
    </Sheet>
  );
}
