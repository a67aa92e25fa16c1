import { useId, type ReactNode } from 'react';

interface Props {
  /** Lets a link scroll to it. */
  id?: string;
  title: ReactNode;
  intro?: ReactNode;
  badge?: ReactNode;
  children?: ReactNode;
}

export function Card({ id, title, intro, badge, children }: Props) {
  const titleId = useId();
  return (
    <section id={id} className="card" aria-labelledby={titleId}>
      <div className="stack tight">
        <div className="line spread">
          <h2 id={titleId}>{title}</h2>
          {badge}
        </div>
        {intro && <p className="second">{intro}</p>}
      </div>
      {children}
    </section>
  );
}
