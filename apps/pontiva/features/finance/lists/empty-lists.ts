import type { PlaceholderOptions } from '@/components/ui/Placeholder';

export const nothingMatches: PlaceholderOptions = {
  icon: 'search-outline',
  title: 'Nothing matches',
  text: 'Try other words, or fewer filters.',
};

export const noClients: PlaceholderOptions = {
  icon: 'business-outline',
  title: 'No clients yet',
  text: 'Add a clinic under Clients, and it shows here.',
};
