import DocumentScreen from '../../screens/documents/DocumentScreen';

export default [
  {
    name: 'Document',
    component: DocumentScreen,
    path: 'documents/:id',
    title: 'documents.title',
    getId: ({ params }) => params.id,
  },
];
