type Line = [label: string, amount: string];

/** A few lines of arithmetic and their result, set out like a receipt. */
export function Sum({ lines, total }: { lines: Line[]; total: Line }) {
  return (
    <dl className="sum">
      {[...lines, total].map(([label, amount]) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>{amount}</dd>
        </div>
      ))}
    </dl>
  );
}
