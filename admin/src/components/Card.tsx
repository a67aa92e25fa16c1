import { useId, type ReactNode } from 'react';

interface Props {
  title: ReactNode;
  intro?: ReactNode;
  badge?: ReactNode;
  children?: ReactNode;
}

export function Card({ title, intro, badge, children }: Props) {
  const titleId = useId();
  return (
    <section className="card" aria-labelledby={titleId}>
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
