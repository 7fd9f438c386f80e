import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { TileGrid } from '../../components/TileGrid';
import { colors } from '../../styles/theme';
import { Tile } from './Tile';

export function PetTiles({ pets }) {
  const navigation = useNavigation();
  const addPet = () => navigation.navigate('PetEditor');

  if (pets.length === 0) {
    return (
      <Card style={{ padding: 0 }}>
        <EmptyState
          icon="paw"
          title="Who are we looking after?"
          message="A name and a species are all you need to start."
          action={{ title: 'Add your first pet', icon: 'plus', onPress: addPet }}
        />
      </Card>
    );
  }
  return (
    <TileGrid>
      {pets.map(({ id, name, species, photoId }) => (
        <Tile key={id} title={name} onPress={() => navigation.navigate('PetDetail', { petId: id })}>
          <Avatar name={name} species={species} photoId={photoId} />
        </Tile>
      ))}
      <Tile title="Add a pet" onPress={addPet}>
        <Avatar icon="plus" tint={colors.stone} />
      </Tile>
    </TileGrid>
  );
}
