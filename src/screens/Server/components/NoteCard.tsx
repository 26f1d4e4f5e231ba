import { Card, RichText } from '../../../components/ui';

/** Says why a section has no rows. */
export function NoteCard({ message }: { message: string }) {
  return (
    <Card>
      <RichText variant="label" weight="regular" color="secondaryText">
        {message}
      </RichText>
    </Card>
  );
}
