import type { ReactNode } from 'react';

interface Props {
  caption: string;
  columns: string[];
  /** The first cell of a row names it; the others are figures. */
  rows: ReactNode[][];
  total?: ReactNode[];
}

/** In a narrow card each row becomes a small list, labelled from `data-label`. */
export function Table({ caption, columns, rows, total }: Props) {
  const row = ([name, ...cells]: ReactNode[], key: number) => (
    <tr key={key}>
      <th scope="row">{name}</th>
      {cells.map((cell, index) => (
        <td key={index} data-label={columns[index + 1]}>
          <span>{cell}</span>
        </td>
      ))}
    </tr>
  );
  return (
    <table className="table">
      <caption className="unseen">{caption}</caption>
      <thead>
        <tr>
          {columns.map((column) => (
            <th key={column} scope="col">
              {column}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>{rows.map(row)}</tbody>
      {total && <tfoot>{row(total, 0)}</tfoot>}
    </table>
  );
}
