import { chevronBack } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { LinkButton } from './LinkButton';

interface Props {
  title: string;
  intro?: ReactNode;
  badge?: ReactNode;
  back?: { to: string; label: string };
  children?: ReactNode;
}

export function Page({ title, intro, badge, back, children }: Props) {
  return (
    <>
      <title>{`${title} · Back office`}</title>
      <header className="page-header">
        {back && (
          <LinkButton look="quiet" icon={chevronBack} to={back.to}>
            {back.label}
          </LinkButton>
        )}
        <div className="line">
          <h1 dir="auto">{title}</h1>
          {badge}
        </div>
        {intro && <p className="second">{intro}</p>}
      </header>
      {children}
    </>
  );
}
