import type { Person } from '@/api/schema';
import { openProfile } from '@/components/directory/resident-row';
import { PersonSummary } from '@/components/ui/person-summary';
import { Touchable } from '@/components/ui/touchable';
import { getPersonName, getProfile } from '@/utils/people';
import { joinLabels } from '@/utils/text';

interface PersonLinkProps {
  person: Person;
  details?: string;
  isCompact?: boolean;
}

/** A PersonSummary that opens the profile, if person is still a resident. */
export function PersonLink({ person, ...props }: PersonLinkProps) {
  const profile = getProfile(person);
  const name = getPersonName(person);
  return (
    <Touchable
      accessibilityLabel={joinLabels(name, props.details)}
      disabled={!profile}
      hitSlop={2}
      onPress={() => profile && openProfile(profile.userId)}
      className="shrink grow"
    >
      <PersonSummary profile={profile} name={name} {...props} />
    </Touchable>
  );
}
