import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// A named storage is a SQLite database, whose `setMany` is one transaction. The package's default
// export writes one file per value on iOS, so a save could stop part-way.
export const storage = createAsyncStorage('tallywave');
