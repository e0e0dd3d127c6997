import { newcomerDraft } from '@pontiva/contract/schemas/auth';
import { labDraft } from '@pontiva/contract/schemas/lab';
import { signUp } from '@pontiva/queries/auth';
import { useState, type ReactNode } from 'react';
import { boxFor } from '@/components/form/boxes';
import { FormText } from '@/components/form/fields';
import { useApiForm } from '@/components/form/use-api-form';
import { StepDashes } from '@/components/ui/Progress';
import { useAskBeforeClosing } from '@/lib/leaving';
import { enterThrough } from '@/lib/login/actions';
import { goBackOr } from '@/lib/navigation';
import { labDefaults } from '../lab/lab-defaults';
import { CurrencyField, TimeZoneField, WorkingDaysField } from '../lab/LabFields';
import { EntryActions } from './EntryActions';
import { EntryPage } from './EntryPage';

const founderDraft = newcomerDraft.extend({ lab: labDraft });
const personFields = newcomerDraft.keyof().options;

/** One form in two steps: the person, then their lab. */
export function SignUpPage(): ReactNode {
  const [atLab, setAtLab] = useState(false);
  const form = useApiForm({
    schema: founderDraft,
    defaultValues: { displayName: '', email: '', password: '', lab: labDefaults() },
    send: (values) => enterThrough((choice) => signUp({ ...values, ...choice })),
  });
  const leave = useAskBeforeClosing(form.unsaved, () => goBackOr('/'));
  const { errors } = form.formState;
  if (atLab && personFields.some((name) => errors[name])) setAtLab(false);

  if (!atLab) {
    const step = {
      ...form,
      submit: () => void form.trigger(personFields, { shouldFocus: true }).then(setAtLab),
    };
    return (
      <EntryPage key="person" title="Sign up" text="You will be your lab's admin.">
        <StepDashes steps={2} passed={1} />
        <FormText form={step} name="displayName" {...boxFor.name} autoFocus={!form.unsaved} />
        <FormText form={step} name="email" {...boxFor.email} />
        <FormText form={step} name="password" {...boxFor.newPassword} label="Password" />
        <EntryActions form={step} label="Continue" onBack={leave} />
      </EntryPage>
    );
  }
  return (
    <EntryPage
      key="lab"
      title="Create your lab"
      text="Due dates follow its working days and time zone."
    >
      <StepDashes steps={2} passed={2} />
      <FormText form={form} name="lab.name" label="Lab name" autoCapitalize="words" autoFocus />
      <CurrencyField form={form} name="lab.currency" />
      <TimeZoneField form={form} name="lab.timeZone" />
      <WorkingDaysField form={form} name="lab.workingDays" />
      <EntryActions
        form={form}
        label="Create lab"
        backLabel="Back"
        onBack={() => setAtLab(false)}
      />
    </EntryPage>
  );
}
