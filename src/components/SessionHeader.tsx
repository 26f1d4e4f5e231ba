import { useAppSelector } from '../hooks/useAppStore';
import { selectActiveConnection } from '../store/selectors';
import { SessionBanner } from './session/SessionBanner';
import { SessionLabel } from './SessionLabel';
import { Header, type HeaderProps } from './ui';

/** A `Header` that names the session, followed by the session's banner. */
export function SessionHeader(props: HeaderProps) {
  const hasWideBadge = useAppSelector(
    (state) =>
      !!selectActiveConnection(state)?.isReadOnly ||
      !!state.session.profile?.isReplica,
  );
  return (
    <>
      <Header
        subtitle={<SessionLabel />}
        isSubtitleWide={hasWideBadge}
        {...props}
      />
      <SessionBanner />
    </>
  );
}
