import { ClipboardCheck, MapPinned } from 'lucide-react';

export interface LookupItem {
  id: string;
  label: string;
}

export const LOOKUP_LISTS = {
  dispositions: {
    title: 'Dispositions',
    description: 'The outcomes offered on clearing a call.',
    icon: ClipboardCheck,
    noun: 'disposition',
    idLabel: 'Code',
    emptyHint: 'Add the codes that dispatch uses, or have the agency’s system send them.',
    removalConsequence: 'Officers can no longer choose it. Calls already cleared with it keep it.',
  },
  zones: {
    title: 'Zones',
    description: 'The areas by which officers filter calls.',
    icon: MapPinned,
    noun: 'zone',
    idLabel: 'ID',
    emptyHint: 'Zones appear as the agency’s system sends them. You can also add them here.',
    removalConsequence: 'Officers can no longer filter by it. Its calls and units are not removed.',
  },
};
