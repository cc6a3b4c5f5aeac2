import { useServices } from '../services/context';
import { showFailure } from './Notices';

export function useOpenLink() {
  const { openLink } = useServices();
  return (url) => openLink(url).catch((error) => showFailure(error, 'link'));
}
