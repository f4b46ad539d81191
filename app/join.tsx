import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BrandHeader } from '@/components/navigation/brand-header';
import { Banner } from '@/components/ui/banner';
import { BuildingIllustration } from '@/components/ui/building-illustration';
import { RowGroup } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-text-field';
import { ListRow } from '@/components/ui/list-row';
import { FormContent, Screen } from '@/components/ui/screen';
import { ScreenIntro } from '@/components/ui/screen-intro';
import { SubmitButton } from '@/components/ui/submit-button';
import { INVITE_CODE_LENGTH } from '@/config/limits';
import { joinBuilding } from '@/hooks/building';
import { useMeQuery } from '@/hooks/me';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useOnboardingStore } from '@/state/onboarding-store';
import { compactCode } from '@/utils/text';

export default function JoinBuildingScreen() {
  const { t } = useTranslation();
  const endedMembership = useMeQuery().data?.endedMembership;
  const form = useForm({ values: { inviteCode: useOnboardingStore((state) => state.inviteCode) } });
  const submission = useFormSubmit(form, ({ inviteCode }) => joinBuilding(inviteCode));
  return (
    <Screen>
      <BrandHeader />
      <FormContent footer={<SubmitButton label={t('join.submit')} submission={submission} />}>
        {endedMembership && (
          <Banner
            icon="information-circle"
            message={t(`join.ended.${endedMembership.reason}`, {
              building: endedMembership.buildingName,
            })}
          />
        )}
        <BuildingIllustration width={180} litWindowIndexes={[1, 7, 8]} />
        <ScreenIntro isCentered title={t('join.title')} message={t('join.intro')} />
        <FormTextField
          control={form.control}
          name="inviteCode"
          label={t('invite.code')}
          hint={t('join.codeHint')}
          requiredError={t('join.codeIncomplete')}
          getFormatError={(code) =>
            compactCode(code).length === INVITE_CODE_LENGTH ? undefined : t('join.codeIncomplete')
          }
          placeholder="–––– ––––"
          variant="code"
          className="text-center"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={submission.submitForm}
        />
        <RowGroup>
          <ListRow
            icon="business"
            title={t('building.create')}
            subtitle={t('join.createHint')}
            onPress={() => router.navigate('/building/new')}
          />
        </RowGroup>
      </FormContent>
    </Screen>
  );
}
