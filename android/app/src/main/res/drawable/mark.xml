<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:fillColor="#d6117e" android:pathData="M42,42h24v24h-24z" />
    <path
        android:strokeColor="#ffffff"
        android:strokeWidth="3"
        android:pathData="M43.5,28v10M64.5,28v10M43.5,70v10M64.5,70v10M28,43.5h10M28,64.5h10M70,43.5h10M70,64.5h10" />
</vector>
