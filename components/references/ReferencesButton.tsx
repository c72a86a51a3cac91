export function ReferencesButton(_props: { active: boolean; onPress(): void }) {
  return null;
}
