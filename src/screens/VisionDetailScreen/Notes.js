import { useSelector } from 'react-redux';
import { linkIn } from '../../../core/text';
import { Row } from '../../components/Row';
import { SectionHeading } from '../../components/SectionHeading';
import { useOpenLink } from '../../components/useOpenLink';
import { t } from '../../i18n';
import { selectNotesOf } from '../../redux/selectors/plan';

function Note({ text }) {
  const openLink = useOpenLink();
  const link = linkIn(text);
  if (!link) return <Row icon="format-quote-open" title={text} />;
  return <Row role="link" icon="link-variant" title={text} onPress={() => openLink(link)} />;
}

export function Notes({ visionId }) {
  const notes = useSelector((state) => selectNotesOf(state, visionId));
  if (notes.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('visions.inspiration')} />
      {notes.map(({ id, text }) => (
        <Note key={id} text={text} />
      ))}
    </>
  );
}
