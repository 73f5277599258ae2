import type { ReactNode } from 'react';

import { IconTile } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { RowGroup } from '@/ui/RowGroup';

const FACTS = [
  {
    icon: 'book-open',
    title: 'Panna is free',
    detail:
      'It reads Hindi, Marathi, Nepali, Sanskrit and other Devanagari print, with no account and no advertising. Handwriting is read less well.',
  },
  {
    icon: 'lock',
    title: 'Nothing is sent',
    detail:
      'Pages are read and kept on this phone. There is no tracking and no analytics. A page leaves only when you share or save it.',
  },
  {
    icon: 'cloud-off',
    title: 'Nothing is backed up',
    detail:
      'An export is the only other copy. Export what you want to keep before you change phones or uninstall Panna.',
  },
  {
    icon: 'camera',
    title: 'The scanner view is not ours',
    detail:
      "On Android it belongs to Google Play services, which downloads it on first use and may send Google usage statistics. A plain photo doesn't use it. On iPhone it is part of iOS.",
  },
] as const;

export function About(): ReactNode {
  return (
    <RowGroup heading="About / privacy">
      {FACTS.map(({ icon, title, detail }) => (
        <Row key={title} leading={<IconTile name={icon} size="small" tone="well" />} title={title} detail={detail} />
      ))}
    </RowGroup>
  );
}
