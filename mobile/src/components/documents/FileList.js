import { useNavigation } from '@react-navigation/native';

import { Column, LinkRow, RowGroup, SectionHeading, Text } from '../ui';
import { fileLooks } from './fileLooks';

/** A record's files under a heading. Each opens in the viewer. */
export default function FileList({ heading, files, emptyText }) {
  const navigation = useNavigation();
  return (
    <Column>
      <SectionHeading title={heading} count={files.length || null} />
      {files.length === 0 ? (
        <Text color="textQuiet">{emptyText}</Text>
      ) : (
        <RowGroup>
          {files.map((file) => (
            <LinkRow
              key={file.id}
              testID="file-row"
              onPress={() => navigation.navigate('Document', { id: file.id, title: file.title })}
              {...fileLooks(file)}
            />
          ))}
        </RowGroup>
      )}
    </Column>
  );
}
