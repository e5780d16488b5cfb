<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- ML Kit declares INTERNET for its telemetry. Without it, data leaves the phone only when shared. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />

    <!-- The file system library declares write access, which implies read access. The app uses only its cache. -->
    <uses-permission android:name="android.permission.READ_EXTERNAL_STORAGE" tools:node="remove" />
    <uses-permission android:name="android.permission.WRITE_EXTERNAL_STORAGE" tools:node="remove" />
</manifest>
