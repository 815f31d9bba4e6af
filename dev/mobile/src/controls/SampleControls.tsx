import { samplePages, sampleScenes } from '../../../samples';
import { getSampleUri } from '../testData/sampleImages';
import { setDevControls, useDevControls } from './devControls';

type ThumbnailProps = { title: string; uri: string; isSelected: boolean; onClick: () => void };

function Thumbnail({ title, uri, isSelected, onClick }: ThumbnailProps) {
  return (
    <button className="thumbnail" title={title} aria-pressed={isSelected} onClick={onClick}>
      <img src={uri} alt={title} />
    </button>
  );
}

export function SampleControls() {
  const { pageId, sceneId } = useDevControls();
  return (
    <>
      <fieldset>
        <legend>Page in front of the camera</legend>
        {samplePages.map(({ id, title }) => (
          <Thumbnail
            key={id}
            title={title}
            uri={getSampleUri(id)}
            isSelected={id === pageId}
            onClick={() => setDevControls({ pageId: id === pageId ? null : id })}
          />
        ))}
        <p>With none selected, it follows the language chip.</p>
      </fieldset>
      <fieldset>
        <legend>Scene in front of the camera</legend>
        {sampleScenes.map(({ id, title }) => (
          <Thumbnail
            key={id}
            title={title}
            uri={getSampleUri(id)}
            isSelected={id === sceneId}
            onClick={() => setDevControls({ sceneId: id })}
          />
        ))}
      </fieldset>
    </>
  );
}
