import { SessionBanner } from './session/SessionBanner';
import { SessionLabel } from './SessionLabel';
import { Header, type HeaderProps } from './ui';

/** A `Header` that names the session, followed by the session's banner. */
export function SessionHeader(props: HeaderProps) {
  return (
    <>
      <Header subtitle={<SessionLabel />} {...props} />
      <SessionBanner />
    </>
  );
}
