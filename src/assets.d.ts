// Declares Metro's `require.context`.
/// <reference types="expo/types/metro-require" />
