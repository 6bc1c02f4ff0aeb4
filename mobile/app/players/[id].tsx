import type { ReactElement } from 'react';
import { PlayerForm } from '../../components/players/PlayerForm';
import { NotFoundScreen } from '../../components/shell/NotFoundScreen';
import { useApp } from '../../lib/hooks/useApp';
import { useRouteItem } from '../../lib/hooks/useRouteItem';

export default function EditPlayerRoute(): ReactElement {
  const { players } = useApp();
  const player = useRouteItem(players);
  if (!player)
    return <NotFoundScreen title="Player not found" message="This player is not on this phone." />;
  return (
    <PlayerForm
      title="Edit player"
      subtitle="For new rounds only"
      player={player}
      onSave={(details) => players.saveItem({ ...player, ...details })}
      deletion={{ itemName: player.name, onDelete: () => players.deleteItem(player.id) }}
    />
  );
}
